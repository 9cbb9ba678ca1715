import type { ComboboxItem } from '@mantine/core';

/** Browsers omit aliases such as UTC, so the list also takes the company's current zone. */
export function listTimeZoneOptions(currentZone: string): ComboboxItem[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), currentZone])].map(zone => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
}

/** Amounts are stored in cents, which limits the list to currencies with two decimal places. */
export function listCurrencyOptions(): ComboboxItem[] {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  return Intl.supportedValuesOf('currency')
    .filter(
      currency =>
        new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
          .maximumFractionDigits === 2,
    )
    .map(currency => ({ value: currency, label: `${currency} · ${currencyNames.of(currency)}` }));
}
