import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {CommonStyles, Sizes} from '../../Theme';
import {useStyles} from './CommunityScreenStyle';
import type {Post} from '../../../core/contracts/community';
import {collapseWhitespace, sanitiseText} from '../../../core/contracts/text';
import {AppText} from '../../Components/AppText';
import {AuthorLine} from '../../Components/AuthorLine';
import {Icon, type IconName} from '../../Components/Icon';
import {Tag} from '../../Components/Tag';

/** Exceeds two lines of text, but keeps the screen reader's announcement short. */
const EXCERPT_LENGTH = 240;

function Counter({icon, count, label}: {icon: IconName; count: number; label: string}) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={styles.counter}>
      <Icon name={icon} size={Sizes.smallIcon} colour="secondaryText" />
      <AppText variant="small" colour="secondaryText">
        {count}
      </AppText>
    </View>
  );
}

interface PostRowProps {
  post: Post;
  isOwn: boolean;
  onPress(postId: string): void;
}

export const PostRow = memo(function PostRow({post, isOwn, onPress}: PostRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {like, empathise, helpful} = post.reactionCounts;
  const reactionCount = like + empathise + helpful;
  return (
    <Pressable
      role="button"
      testID="post-row"
      onPress={() => onPress(post.id)}
      style={({pressed}) => [styles.postRow, pressed && CommonStyles.pressed]}
    >
      <AuthorLine content={post} isOwn={isOwn} />
      <AppText variant="bold">{collapseWhitespace(post.title)}</AppText>
      <AppText variant="small" numberOfLines={2}>
        {collapseWhitespace(sanitiseText(post.body.slice(0, EXCERPT_LENGTH)))}
      </AppText>
      <View style={styles.postFooter}>
        <Tag label={t(`community.categories.${post.category}`)} />
        {post.status === 'hidden' && <Tag isWarning label={t('community.hidden')} />}
        <View style={styles.counters}>
          <Counter
            icon="heart-outline"
            count={reactionCount}
            label={t('community.reactionCount', {count: reactionCount})}
          />
          <Counter
            icon="comment-outline"
            count={post.commentCount}
            label={t('community.commentCount', {count: post.commentCount})}
          />
        </View>
      </View>
    </Pressable>
  );
});
