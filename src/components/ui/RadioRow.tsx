import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { SelectedIcon } from './SelectedIcon';

type RadioRowProps = Omit<ListRowProps, 'trailing'> & { isSelected: boolean };

/** One option of a ListGroup with the radiogroup role. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected ? (
          <SelectedIcon />
        ) : (
          <Icon name="ellipse-outline" size={22} color="onSurfaceMuted" />
        )
      }
      {...rowProps}
    />
  );
}
