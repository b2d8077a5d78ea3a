import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {MAX_REPORT_SESSION_COUNT} from '../../../core/report/reportDetails';
import type {StackScreenProps} from '../../Navigators/Routes';
import {selectLimitProfiles} from '../../Stores/Limits/Selectors';
import {openReportBuilder, setReportRange} from '../../Stores/Reports/Actions';
import {selectBuilderViolation, selectCandidates, selectReportRange} from '../../Stores/Reports/Selectors';
import {Banner} from '../../Components/Banner';
import {DateRangeFields} from '../../Components/DateRangeFields';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {SectionLabel} from '../../Components/SectionLabel';
import {ErrorView, LoadingView} from '../../Components/StatusView';
import {DetailField} from './DetailField';
import {SessionPicker} from './SessionPicker';

export function ReportBuilderScreen({navigation, route: {params}}: StackScreenProps<'ReportBuilder'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const range = useAppSelector(selectReportRange);
  const candidates = useAppSelector(selectCandidates);
  const violation = useAppSelector(selectBuilderViolation);
  const profileNames = useAppSelector(selectLimitProfiles).map(({id}) => t(`limits.profiles.${id}.name`));

  useLayoutEffect(() => void dispatch(openReportBuilder(params.sessionIds)), [dispatch, params.sessionIds]);

  if (!range || typeof candidates === 'string') {
    return (
      <ScreenLayout title={t('report.builder.title')} onBack={navigation.goBack}>
        {candidates === 'failed' ? (
          <ErrorView message={t('report.loadFailed')} onRetry={() => dispatch(openReportBuilder(params.sessionIds))} />
        ) : (
          <LoadingView />
        )}
      </ScreenLayout>
    );
  }

  const violationBanner = violation && (
    <Banner severity="warning" message={t(`report.violations.${violation}`, {maxCount: MAX_REPORT_SESSION_COUNT})} />
  );
  return (
    <ScreenLayout
      title={t('report.builder.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {violation !== 'reversedRange' && violationBanner}
          <PrimaryButton
            label={t('report.builder.preview')}
            isDisabled={violation !== null}
            onPress={() => navigation.navigate('ReportPreview')}
          />
        </>
      }
    >
      <DateRangeFields range={range} onChange={newRange => dispatch(setReportRange(newRange))} />
      {violation === 'reversedRange' ? violationBanner : <SessionPicker sessions={candidates} />}
      <SectionLabel>{t('report.builder.complaint')}</SectionLabel>
      <DetailField name="unitLabel" />
      <DetailField name="noiseSource" />
      <DetailField name="description" />
      <SectionLabel>{t('report.builder.parties')}</SectionLabel>
      <DetailField name="complainantName" />
      <DetailField name="contact" />
      <DetailField name="recipient" />
      <ListRow
        icon="scale-balance"
        title={t('limits.title')}
        subtitle={profileNames.join(', ') || t('report.builder.noLimits')}
        onPress={() => navigation.navigate('LimitProfiles')}
      />
    </ScreenLayout>
  );
}
