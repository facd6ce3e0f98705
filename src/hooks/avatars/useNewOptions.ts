import { useEffect, useState } from 'react';
import type { StudioOption } from '../../api/generated/avatarsApi';
import { recordStudioVisitWrite } from '../../store/writes/dormWrites';
import { useWrite } from '../useWrite';

/** Reports the new options as seen, and returns `options` with them still marked for this visit. */
export function useNewOptions(options: StudioOption[]): StudioOption[] {
  const recordVisit = useWrite(recordStudioVisitWrite);
  const [newKeys, setNewKeys] = useState(() => listNewKeys(options));
  const unseenKeys = listNewKeys(options).join();

  useEffect(() => {
    if (unseenKeys !== '') {
      setNewKeys(keys => [...keys, ...unseenKeys.split(',')]);
      recordVisit({});
    }
  }, [recordVisit, unseenKeys]);

  return options.map(option => ({
    ...option,
    isNew: newKeys.includes(getOptionKey(option)),
  }));
}

function getOptionKey({ category, value }: StudioOption): string {
  return `${category}:${value}`;
}

function listNewKeys(options: StudioOption[]): string[] {
  return options.filter(option => option.isNew).map(getOptionKey);
}
