import {useTranslation} from 'react-i18next';
import {ScrollView, TextInput, useWindowDimensions, View} from 'react-native';

import {usePalette} from '../../Theme';
import {useStyles} from './CommunityScreenStyle';
import {POST_CATEGORIES, TEXT_LIMITS} from '../../../core/contracts/community';
import type {FeedFilter} from '../../Stores/Feed/InitialState';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {Icon} from '../../Components/Icon';
import {IconButton} from '../../Components/IconButton';

/** On a narrower screen the chips wrap, since a strip would show nothing of the last one. */
const MIN_STRIP_WIDTH = 350;

interface FeedFilterBarProps {
  filter: FeedFilter;
  onChange(changes: Partial<FeedFilter>): void;
}

export function FeedFilterBar({filter, onChange}: FeedFilterBarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const windowWidth = useWindowDimensions().width;
  const categoryOptions = POST_CATEGORIES.map(value => ({value, label: t(`community.categories.${value}`)}));
  const categoryChips = (
    <ChoiceChips
      label={t('feed.categoryFilter')}
      options={[{value: undefined, label: t('feed.allCategories')}, ...categoryOptions]}
      selectedValue={filter.category}
      onSelect={category => onChange({category})}
    />
  );
  return (
    <>
      <View style={styles.searchField}>
        <TextInput
          aria-label={t('feed.search')}
          placeholder={t('feed.search')}
          placeholderTextColor={palette.secondaryText}
          enterKeyHint="search"
          autoCapitalize="none"
          maxLength={TEXT_LIMITS.searchQuery.max}
          value={filter.query}
          onChangeText={query => onChange({query})}
          style={styles.searchInput}
        />
        <View style={styles.searchIcon}>
          <Icon name="magnify" colour="secondaryText" />
        </View>
        {filter.query !== '' && (
          <View style={styles.clearButton}>
            <IconButton icon="close" label={t('feed.clearSearch')} onPress={() => onChange({query: ''})} />
          </View>
        )}
      </View>
      {windowWidth < MIN_STRIP_WIDTH ? (
        categoryChips
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.categoryStrip}
          contentContainerStyle={styles.categoryStripContent}
        >
          {categoryChips}
        </ScrollView>
      )}
    </>
  );
}
