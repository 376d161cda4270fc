import type { StoreState } from './store';

interface Notice {
  title: string;
  text: string;
  action?: 'retry' | 'dismiss';
}

const NOTICES = {
  newer: {
    title: 'Some records come from a newer Ochre',
    text: 'They are untouched. Update the app to see them. Until then, new entries may not be saved.',
  },
  unsaved: {
    title: 'Your latest change isn’t saved yet',
    text: 'Ochre keeps trying. Leave it open, and check that your phone has free space.',
    action: 'retry',
  },
  unread: {
    title: 'Some records couldn’t be read',
    text: 'They haven’t been changed, and will appear as soon as they can be read.',
    action: 'retry',
  },
  damaged: {
    title: 'Some records were damaged',
    text: 'Ochre set a copy aside on this phone and opened everything else.',
    action: 'dismiss',
  },
} satisfies Record<string, Notice>;

/** The most pressing thing that the user should know about storage, if there is one. */
export function storageNotice({ faults, saveFailed }: StoreState): Notice | undefined {
  const present = Object.values(faults);
  if (present.includes('newer')) return NOTICES.newer;
  if (saveFailed) return NOTICES.unsaved;
  if (present.includes('unread')) return NOTICES.unread;
  return present.includes('damaged') ? NOTICES.damaged : undefined;
}
