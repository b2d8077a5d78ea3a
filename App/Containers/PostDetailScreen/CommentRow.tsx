import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './PostDetailScreenStyle';
import {getPseudonym} from '../../Helpers/Pseudonym';
import type {PostComment} from '../../../core/contracts/community';
import {AppText} from '../../Components/AppText';
import {AuthorLine} from '../../Components/AuthorLine';
import {PopupMenu, type PopupMenuItem} from '../../Components/PopupMenu';

interface CommentRowProps {
  comment: PostComment;
  isOwn: boolean;
  listContentActions(comment: PostComment): PopupMenuItem[];
}

export const CommentRow = memo(function CommentRow({comment, isOwn, listContentActions}: CommentRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const menuItems = listContentActions(comment);
  const isHidden = comment.status === 'hidden';
  return (
    <View testID="comment-row" style={styles.comment}>
      <View style={styles.commentHeader}>
        <View style={CommonStyles.fill}>
          <AuthorLine content={comment} isOwn={isOwn} />
        </View>
        {menuItems.length > 0 && (
          <PopupMenu
            label={t('postDetail.commentOptions', {pseudonym: getPseudonym(comment.authorHash)})}
            items={menuItems}
          />
        )}
      </View>
      <AppText selectable>{comment.body}</AppText>
      {(isHidden || comment.isReported) && (
        <AppText variant="small" colour="warning">
          {t(isHidden ? 'postDetail.hiddenComment' : 'community.reported')}
        </AppText>
      )}
    </View>
  );
});
