import { type ComponentProps, type ReactElement, useState } from 'react';
import type { ArtName } from '../../theme/art.generated';
import { SettingsLink } from '../settings/SettingsLink';
import { RequestDialog } from './RequestDialog';

type RequestLinkProps<Result> = Omit<
  ComponentProps<typeof RequestDialog<Result>>,
  'isOpen' | 'onClose'
> & { art: ArtName; label: string; hint?: string };

/** A row that asks for confirmation and then sends a request. */
export function RequestLink<Result>({
  art,
  label,
  hint,
  ...dialogProps
}: RequestLinkProps<Result>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingsLink
        art={art}
        label={label}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      <RequestDialog
        {...dialogProps}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
