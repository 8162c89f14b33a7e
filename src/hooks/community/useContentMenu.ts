import { useCallback, useState } from 'react';

type MenuStep = 'options' | 'edit' | 'delete' | 'report' | 'block' | 'closed';

export interface MenuState<Item> {
  item: Item;
  step: MenuStep;
  onStepChange: (step: MenuStep) => void;
}

interface ContentMenu<Item> {
  /** Null until the menu is first opened. A closed menu keeps its item while it fades out. */
  menuState: MenuState<Item> | null;
  openMenu: (item: Item) => void;
}

/** The state of the one menu that all posts, or all comments, of a screen share. */
export function useContentMenu<Item>(): ContentMenu<Item> {
  const [state, setState] = useState<{ item: Item; step: MenuStep } | null>(null);
  const openMenu = useCallback((item: Item) => setState({ item, step: 'options' }), []);

  return {
    menuState: state && { ...state, onStepChange: (step) => setState({ item: state.item, step }) },
    openMenu,
  };
}
