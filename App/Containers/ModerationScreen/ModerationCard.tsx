import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './ModerationScreenStyle';
import {
  REPORT_REASONS,
  type ContentReport,
  type ModerationAction,
  type ModerationItem,
} from '../../../core/contracts/community';
import {AppText} from '../../Components/AppText';
import {AuthorLine} from '../../Components/AuthorLine';
import {InfoCard} from '../../Components/InfoCard';
import {LinkButton} from '../../Components/LinkButton';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {Tag} from '../../Components/Tag';

const POST_EXCERPT_LINE_COUNT = 6;

function ReportSummary({reports}: {reports: ContentReport[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const reasonCounts = REPORT_REASONS.flatMap(reason => {
    const reportCount = reports.filter(report => report.reason === reason).length;
    return reportCount > 0
      ? t('moderation.reasonCount', {reason: t(`contentReport.reasons.${reason}`), reportCount})
      : [];
  });
  return (
    <View style={styles.reports}>
      <AppText variant="smallBold">
        {t('moderation.reportCount', {count: reports.length, reasons: reasonCounts.join(', ')})}
      </AppText>
      {reports.map(
        ({id, text}) =>
          text !== null && (
            <AppText key={id} variant="small" colour="secondaryText">
              {t('moderation.reportText', {text})}
            </AppText>
          ),
      )}
    </View>
  );
}

interface ModerationCardProps {
  item: ModerationItem;
  actions: readonly ModerationAction[];
  pendingAction?: ModerationAction;
  onAction(action: ModerationAction): void;
  onOpenPost(): void;
}

export function ModerationCard({
  item: {post, comment, reports},
  actions,
  pendingAction,
  onAction,
  onOpenPost,
}: ModerationCardProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const target = comment ?? post;
  const isAwaitingDecision = reports.some(report => report.state === 'open');
  return (
    <View testID="moderation-item" style={styles.item}>
      <InfoCard>
        <View style={CommonStyles.wrappingRow}>
          <Tag label={t(comment ? 'moderation.comment' : 'moderation.post')} />
          {target.status === 'hidden' && (
            <Tag isWarning label={t(isAwaitingDecision ? 'moderation.autoHidden' : 'community.hidden')} />
          )}
          <View style={styles.openLink}>
            <LinkButton label={t('moderation.openPost')} onPress={onOpenPost} />
          </View>
        </View>
        <AppText variant="bold">{comment ? t('moderation.commentOn', {title: post.title}) : post.title}</AppText>
        <AuthorLine content={target} />
        <AppText numberOfLines={comment ? undefined : POST_EXCERPT_LINE_COUNT}>{target.body}</AppText>
        {reports.length > 0 && <ReportSummary reports={reports} />}
        <View style={CommonStyles.wrappingRow}>
          {actions.map((action, index) => (
            <View key={action} style={styles.action}>
              <PrimaryButton
                label={t(`moderation.actions.${action}`)}
                variant={index === 0 ? 'filled' : 'outlined'}
                isBusy={pendingAction === action}
                isDisabled={pendingAction !== undefined && pendingAction !== action}
                onPress={() => onAction(action)}
              />
            </View>
          ))}
        </View>
      </InfoCard>
    </View>
  );
}
