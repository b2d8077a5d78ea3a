import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, Sizes} from '../Theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {PopupMenu, type PopupMenuItem} from './PopupMenu';

export interface AppBarProps {
  title: string;
  menuItems?: PopupMenuItem[];
  onBack?(): void;
}

export function AppBar({title, menuItems = [], onBack}: AppBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top, height: insets.top + Sizes.appBarHeight}]}>
      <View style={styles.action}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={Sizes.prominentIcon}
            colour="onBrand"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        colour="onBrand"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>
        {menuItems.length > 0 && <PopupMenu label={t('common.moreOptions')} items={menuItems} colour="onBrand" />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bar: {flexDirection: 'row', alignItems: 'center', backgroundColor: palette.brand},
  action: {width: Sizes.appBarHeight, alignItems: 'center'},
  title: {flex: 1, textAlign: 'center'},
}));
