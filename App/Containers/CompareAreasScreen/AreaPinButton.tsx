import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './CompareAreasScreenStyle';
import {formatCellCentre} from '../../Helpers/MapFormatting';
import type {AreaName} from '../../Stores/MapCache/InitialState';
import {AppText} from '../../Components/AppText';
import {MarkerIcon} from '../../Components/MarkerIcon';

interface AreaPinButtonProps {
  areaName: AreaName;
  cellId: string | null;
  onPress(): void;
}

export function AreaPinButton({areaName, cellId, onPress}: AreaPinButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [
        styles.pinButton,
        cellId === null && styles.emptyPinButton,
        pressed && CommonStyles.pressed,
      ]}
    >
      <MarkerIcon appearance={{kind: 'pin', areaName}} />
      <AppText variant="caption" colour="secondaryText" style={CommonStyles.centredText}>
        {cellId === null ? t('compareAreas.notPinned') : formatCellCentre(cellId)}
      </AppText>
      <AppText variant="smallBold" colour="link" style={CommonStyles.centredText}>
        {t(cellId === null ? 'compareAreas.chooseArea' : 'compareAreas.changeArea', {areaName})}
      </AppText>
    </Pressable>
  );
}
