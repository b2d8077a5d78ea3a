import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {CommonStyles, Sizes} from '../../Theme';
import {useStyles} from './PostDetailScreenStyle';
import {REACTION_TYPES, type Post, type ReactionType} from '../../../core/contracts/community';
import {AppText} from '../../Components/AppText';
import {AuthorLine} from '../../Components/AuthorLine';
import {Banner} from '../../Components/Banner';
import {Icon} from '../../Components/Icon';
import {LinkButton} from '../../Components/LinkButton';
import {SectionLabel} from '../../Components/SectionLabel';
import {Tag} from '../../Components/Tag';

const REACTION_ICONS = {like: 'thumb-up', empathise: 'heart', helpful: 'lightbulb-on'} as const;

interface PostContentProps {
  post: Post;
  isOwn: boolean;
  onReact(type: ReactionType, isActive: boolean): void;
  onReport(): void;
}

function ReactionButton({post, type, onReact}: Pick<PostContentProps, 'post' | 'onReact'> & {type: ReactionType}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isActive = post.ownReactions.includes(type);
  const colour = isActive ? 'link' : 'text';
  const reaction = t(`community.reactions.${type}`);
  const reactionCount = post.reactionCounts[type];
  return (
    <Pressable
      role="checkbox"
      aria-checked={isActive}
      aria-label={t('postDetail.reactionLabel', {reaction, reactionCount})}
      onPress={() => onReact(type, !isActive)}
      style={({pressed}) => [styles.reaction, isActive && styles.activeReaction, pressed && CommonStyles.pressed]}
    >
      <View style={CommonStyles.row}>
        <Icon
          name={isActive ? REACTION_ICONS[type] : `${REACTION_ICONS[type]}-outline`}
          size={Sizes.smallIcon}
          colour={colour}
        />
        <AppText variant="bold" colour={colour}>
          {reactionCount}
        </AppText>
      </View>
      <AppText variant="small" colour={colour}>
        {reaction}
      </AppText>
    </Pressable>
  );
}

export function PostContent({post, isOwn, onReact, onReport}: PostContentProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.post}>
      {post.status === 'hidden' && (
        <Banner severity="warning" icon="eye-off-outline" message={t('postDetail.hiddenPost')} />
      )}
      <View style={CommonStyles.stack}>
        <View style={CommonStyles.wrappingRow}>
          <Tag label={t(`community.categories.${post.category}`)} />
          {post.isReported && <Tag isWarning label={t('community.reported')} />}
        </View>
        <AppText role="heading" variant="heading" selectable>
          {post.title}
        </AppText>
        <AuthorLine content={post} isOwn={isOwn} />
      </View>
      <AppText selectable style={styles.postBody}>
        {post.body}
      </AppText>
      <View style={CommonStyles.wrappingRow}>
        {REACTION_TYPES.map(type => (
          <ReactionButton key={type} post={post} type={type} onReact={onReact} />
        ))}
      </View>
      <View style={styles.postFooter}>
        <SectionLabel>{t('community.commentCount', {count: post.commentCount})}</SectionLabel>
        {!isOwn && !post.isReported && <LinkButton label={t('postDetail.report')} onPress={onReport} />}
      </View>
    </View>
  );
}
