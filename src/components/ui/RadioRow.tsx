import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type RadioRowProps = Omit<ListRowProps, 'trailing'> & { isSelected: boolean };

/** One option of a ListGroup with the radiogroup role. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? 'accent' : 'onSurfaceMuted'}
        />
      }
      {...rowProps}
    />
  );
}
