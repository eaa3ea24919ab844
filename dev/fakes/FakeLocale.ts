import type { DecimalMark } from '@/domain/csv/csvFormat';
import type { Locale } from '@/services/Locale';

export class FakeLocale implements Locale {
  decimalMark: DecimalMark = '.';

  getDecimalMark(): DecimalMark {
    return this.decimalMark;
  }
}
