import type { Choice } from '@/components/overlays/ChoiceSheet';
import { useApplication } from '@/state/application/application.context';

import { useAction } from './useAction';

export interface MenuItem extends Choice<string> {
  onSelect: () => void;
}

/** Returns a function that shows `items` in a sheet and runs the one that the user selects. */
export function useMenu(title: string, items: MenuItem[]): () => void {
  const { dialogs } = useApplication();
  return useAction(async () => {
    const selectedValue = await dialogs.showChoiceSheet({ title, choices: items });
    items.find(({ value }) => value === selectedValue)?.onSelect();
  }).run;
}
