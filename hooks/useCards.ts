import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { Cards } from '@/src/core/domain/card';
import { useProgressStore } from '@/stores/progressStore';

/** The cards, followed only while the screen is in view, so that an answer never redraws the tabs behind the quiz. */
export function useCards(): Cards {
  const [cards, setCards] = useState(useProgressStore.getState().cards);
  useFocusEffect(
    useCallback(() => {
      setCards(useProgressStore.getState().cards);
      return useProgressStore.subscribe((state) => setCards(state.cards));
    }, []),
  );
  return cards;
}
