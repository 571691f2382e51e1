import { FlashList } from '@shopify/flash-list';
import SearchIcon from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import type { Search } from '@/lib/search';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface Props<Item> {
  label: string;
  search: Search<Item>;
  rowOf(item: Item): ReactElement;
}

export function SearchList<Item>({ label, search, rowOf }: Props<Item>): ReactElement {
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const items = useMemo(() => search(query), [search, query]);
  return (
    <View className="flex-1 gap-3">
      <View className="flex-row items-center gap-2 rounded-2xl bg-control ps-4">
        <Icon of={SearchIcon} size={16} tone="muted" />
        <TextBox
          testID="search"
          aria-label={label}
          placeholder={label}
          value={typed}
          onChangeText={setTyped}
          maxLength={60}
          autoCapitalize="none"
          autoCorrect={false}
          className="min-w-0 flex-1"
        />
        {typed !== '' && <IconButton icon={X} label={t('common.clear')} onPress={() => setTyped('')} />}
      </View>
      {items.length === 0 && (
        <AppText tone="muted" center className="py-6">
          {t('common.noMatches')}
        </AppText>
      )}
      {/* A new query starts a new list, at its top. */}
      <FlashList
        key={query}
        data={items}
        extraData={rowOf}
        renderItem={({ item }) => rowOf(item)}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
