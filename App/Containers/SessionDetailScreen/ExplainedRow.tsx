import type {ComponentProps} from 'react';
import {View} from 'react-native';

import {AppText} from '../../Components/AppText';
import {InfoRow} from '../../Components/InfoRow';

export function ExplainedRow({explanation, ...rowProps}: ComponentProps<typeof InfoRow> & {explanation: string}) {
  return (
    <View>
      <InfoRow {...rowProps} />
      <AppText variant="small" colour="secondaryText">
        {explanation}
      </AppText>
    </View>
  );
}
