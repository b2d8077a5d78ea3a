import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {useStyles} from './ReportPreviewScreenStyle';
import type {StackScreenProps} from '../../Navigators/Routes';
import {closePreview, exportReport, openPreview} from '../../Stores/Reports/Actions';
import {
  selectDeletedCount,
  selectPreview,
  selectReportDetails,
  selectReportRange,
} from '../../Stores/Reports/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ProgressBar} from '../../Components/ProgressBar';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, StatusView} from '../../Components/StatusView';
import {EvidenceSection} from './EvidenceSection';
import {ExportDialog} from './ExportDialog';
import {ReportOverview} from './ReportOverview';

export function ReportPreviewScreen({navigation}: StackScreenProps<'ReportPreview'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const preview = useAppSelector(selectPreview);
  const range = useAppSelector(selectReportRange);
  const details = useAppSelector(selectReportDetails);
  const deletedCount = useAppSelector(selectDeletedCount);

  useEffect(() => {
    dispatch(openPreview());
    return () => void dispatch(closePreview());
  }, [dispatch]);

  return (
    <ScreenLayout
      title={t('report.preview.title')}
      onBack={navigation.goBack}
      footer={
        preview.status === 'ready' && (
          <PrimaryButton
            label={t('report.export.pdf')}
            icon="share-variant"
            onPress={() => dispatch(exportReport('pdf'))}
          />
        )
      }
    >
      {deletedCount > 0 && <Banner severity="warning" message={t('report.preview.deleted', {count: deletedCount})} />}
      {preview.status === 'analysing' && (
        <View style={styles.progress}>
          <AppText style={CommonStyles.centredText}>{t('report.preview.analysing')}</AppText>
          <ProgressBar label={t('report.preview.analysing')} progress={preview.progress} />
        </View>
      )}
      {preview.status === 'failed' && (
        <ErrorView message={t('report.loadFailed')} onRetry={() => dispatch(openPreview())} />
      )}
      {preview.status === 'empty' && (
        <StatusView
          icon="file-document-outline"
          title={t('report.preview.emptyTitle')}
          action={{label: t('report.preview.chooseOthers'), onPress: navigation.goBack}}
        />
      )}
      {preview.status === 'ready' && range && (
        <>
          <ReportOverview analysis={preview.analysis} range={range} details={details} />
          <EvidenceSection clips={preview.analysis.clipCandidates} />
        </>
      )}
      <ExportDialog />
    </ScreenLayout>
  );
}
