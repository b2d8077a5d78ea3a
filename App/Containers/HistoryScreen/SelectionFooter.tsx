import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {MAX_REPORT_SESSION_COUNT} from '../../../core/report/reportDetails';
import type {HistorySelection} from '../../Stores/History/InitialState';
import {AppText} from '../../Components/AppText';
import {LinkButton} from '../../Components/LinkButton';
import {PrimaryButton} from '../../Components/PrimaryButton';

interface SelectionFooterProps {
  selection: HistorySelection;
  onSelectAll(): void;
  onSelectNone(): void;
  onConfirm(): void;
}

export function SelectionFooter({selection, onSelectAll, onSelectNone, onConfirm}: SelectionFooterProps) {
  const {t} = useTranslation();
  const sessionCount = selection.sessionIds.length;
  const isTooLarge = sessionCount > MAX_REPORT_SESSION_COUNT;
  return (
    <>
      <View style={CommonStyles.row}>
        <AppText variant="small" colour={isTooLarge ? 'danger' : 'secondaryText'} style={CommonStyles.fill}>
          {isTooLarge
            ? t('history.selectionTooLarge', {maxCount: MAX_REPORT_SESSION_COUNT})
            : t('history.selectionHint')}
        </AppText>
        {sessionCount > 0 && sessionCount === selection.matchCount ? (
          <LinkButton label={t('history.selectNone')} onPress={onSelectNone} />
        ) : (
          <LinkButton label={t('history.selectAll')} onPress={onSelectAll} />
        )}
      </View>
      <PrimaryButton
        label={t('history.createReportFromSelection', {sessionCount})}
        isDisabled={sessionCount === 0 || isTooLarge}
        onPress={onConfirm}
      />
    </>
  );
}
