import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {styles} from './SavedReportsScreenStyle';
import {formatDateRange, formatDateTime} from '../../Helpers/Formatting';
import type {Report} from '../../Models/Report';
import type {StackScreenProps} from '../../Navigators/Routes';
import {deleteSavedReport, loadSavedReports, shareSavedReport} from '../../Stores/Reports/Actions';
import {selectSavedReports} from '../../Stores/Reports/Selectors';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {IconButton} from '../../Components/IconButton';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';

export function SavedReportsScreen({navigation}: StackScreenProps<'SavedReports'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const reports = useAppSelector(selectSavedReports);
  const [reportIdToDelete, setReportIdToDelete] = useState<string | null>(null);

  useEffect(() => void dispatch(loadSavedReports()), [dispatch]);

  function renderReport({item: report}: {item: Report}) {
    const period = formatDateRange(report);
    return (
      <ListRow
        testID="saved-report"
        title={period}
        subtitle={t('report.saved.subtitle', {
          count: report.sessionIds.length,
          createdAt: formatDateTime(report.createdAt),
        })}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="share-variant"
              label={t('report.saved.share', {period})}
              onPress={() => dispatch(shareSavedReport(report))}
            />
            <IconButton
              icon="delete-outline"
              colour="danger"
              label={t('report.saved.delete', {period})}
              onPress={() => setReportIdToDelete(report.id)}
            />
          </View>
        }
      />
    );
  }

  return (
    <ScreenLayout
      title={t('report.saved.title')}
      isScrollable={false}
      onBack={navigation.goBack}
      footer={
        <PrimaryButton
          label={t('report.saved.create')}
          onPress={() => navigation.navigate('ReportBuilder', {sessionIds: []})}
        />
      }
    >
      {reports === 'loading' && <LoadingView />}
      {reports === 'failed' && (
        <ErrorView message={t('report.saved.loadFailed')} onRetry={() => dispatch(loadSavedReports())} />
      )}
      {Array.isArray(reports) && (
        <FlatList
          data={reports}
          renderItem={renderReport}
          contentContainerStyle={styles.list}
          ListEmptyComponent={
            <StatusView
              icon="file-document-outline"
              title={t('report.saved.emptyTitle')}
              message={t('report.saved.emptyMessage')}
            />
          }
        />
      )}
      {reportIdToDelete && (
        <ConfirmationModal
          isDestructive
          title={t('report.saved.deleteTitle')}
          message={t('report.saved.deleteMessage')}
          confirmLabel={t('common.delete')}
          onCancel={() => setReportIdToDelete(null)}
          onConfirm={() => {
            dispatch(deleteSavedReport(reportIdToDelete));
            setReportIdToDelete(null);
          }}
        />
      )}
    </ScreenLayout>
  );
}
