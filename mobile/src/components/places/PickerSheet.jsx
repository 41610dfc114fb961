import { useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '@domain/limits.js';
import { SearchPill, Sheet } from '@/components/ui';

function Searchable({ searchLabel, list: List, ...listProps }) {
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchPill
        className="mx-4 mb-2"
        label={searchLabel}
        maxLength={LIMITS.keyword}
        value={search}
        onChange={setSearch}
      />
      <View className="flex-1">
        <List search={search} {...listProps} />
      </View>
    </>
  );
}

/** A tall sheet with a search pill over `list`, a component that gets `search` and the other props. */
export function PickerSheet({ open, onClose, title, onPick, ...content }) {
  function pick(place) {
    onPick(place);
    onClose();
  }
  return (
    <Sheet tall scroll={false} open={open} title={title} onClose={onClose}>
      <Searchable {...content} onPick={pick} />
    </Sheet>
  );
}
