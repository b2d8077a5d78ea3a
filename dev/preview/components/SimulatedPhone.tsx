import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {AppText} from '../../../App/Components/AppText';
import {CommonStyles, DarkPalette, LightPalette, PaletteContext, Spacing} from '../../../App/Theme';
import {useSimulatedSoundNotice} from '../deviceState';
import {SystemSettingsDialog} from './SystemSettingsDialog';

/** What the operating system draws around the app. */
export function SimulatedPhone({children}: {children: ReactNode}) {
  const palette = useColorScheme() === 'dark' ? DarkPalette : LightPalette;
  const notice = useSimulatedSoundNotice();
  return (
    <PaletteContext value={palette}>
      <SafeAreaProvider style={{height: '100%', overflow: 'hidden', backgroundColor: palette.background}}>
        {notice && (
          <AppText
            testID="simulated-sound-notice"
            variant="caption"
            colour="warning"
            style={[CommonStyles.centredText, {padding: Spacing.xs, backgroundColor: palette.warningTint}]}
          >
            {notice}
          </AppText>
        )}
        {children}
        <SystemSettingsDialog />
      </SafeAreaProvider>
    </PaletteContext>
  );
}
