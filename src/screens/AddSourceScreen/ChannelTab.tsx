import type { ReactNode } from 'react';
import { Section } from '../../components/Section';
import { AddressForm } from './AddressForm';
import { CatalogBrowser } from './CatalogBrowser';

export function ChannelTab(): ReactNode {
  return (
    <>
      <AddressForm
        label="Video channel or playlist"
        placeholder="@handle or link"
        hint="A YouTube @handle, or a link to any channel or playlist."
        inputMode="text"
        submitLabel="Find channel"
      />
      <Section title="News topics" />
      <CatalogBrowser kind="topic" />
    </>
  );
}
