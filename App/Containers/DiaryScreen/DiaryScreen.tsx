import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useStyles} from './DiaryScreenStyle';
import type {StackScreenProps} from '../../Navigators/Routes';
import {loadDiary, loadNextDiaryPage} from '../../Stores/Diary/Actions';
import {selectDiary} from '../../Stores/Diary/Selectors';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';
import {DiaryRow} from './DiaryRow';

export function DiaryScreen({navigation}: StackScreenProps<'Diary'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {status, items} = useAppSelector(selectDiary);

  useEffect(() => void dispatch(loadDiary()), [dispatch]);

  function renderEmptyState() {
    if (status === 'failed') return <ErrorView message={t('diary.loadFailed')} onRetry={() => dispatch(loadDiary())} />;
    if (status !== 'ready') return <LoadingView />;
    return <StatusView icon="notebook-outline" title={t('diary.emptyTitle')} message={t('diary.emptyMessage')} />;
  }

  return (
    <ScreenLayout
      title={t('diary.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <PrimaryButton
          icon="plus"
          label={t('diary.add')}
          onPress={() => navigation.navigate('DiaryEntry', {entry: {}})}
        />
      }
    >
      <FlatList
        data={items}
        renderItem={({item}) => (
          <DiaryRow entry={item} onPress={() => navigation.navigate('DiaryEntry', {entry: item})} />
        )}
        contentContainerStyle={styles.list}
        onEndReached={() => dispatch(loadNextDiaryPage())}
        ListEmptyComponent={renderEmptyState()}
      />
    </ScreenLayout>
  );
}
