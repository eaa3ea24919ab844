import type { ComponentType } from 'react';

export type DatePicker = ComponentType;
