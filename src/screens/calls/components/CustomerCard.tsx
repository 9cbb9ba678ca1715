import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { CustomerContact, ServiceCall } from '../../../api/schema';
import { PriorityBadge } from '../../../components/jobs';
import { AppText, Card, IconLabel, TextButton, useToast, WrapRow } from '../../../components/ui';
import { findPhoneContact, getDialUrl } from '../../../domain/customers';
import { useCustomer } from '../../../hooks';
import { formatDateTime } from '../../../utils/formatTime';

interface Props {
  call: ServiceCall;
}

export function CustomerCard({ call }: Props): ReactElement {
  const customer = useCustomer(call.customerId);
  const showToast = useToast();
  const site = customer?.sites.find(({ id }) => id === call.customerSiteId);
  const contact = customer && findPhoneContact(customer, site);

  function dialContact({ phone }: CustomerContact): void {
    Linking.openURL(getDialUrl(phone)!).catch(() =>
      showToast(`This device can’t make calls. Dial ${phone}.`, 'error'),
    );
  }

  return (
    <Card>
      <WrapRow isJustified>
        <AppText variant="bodyStrong">{call.customerName}</AppText>
        <PriorityBadge priority={call.priority} />
      </WrapRow>
      <AppText selectable>{call.complaint}</AppText>
      {site && (
        <IconLabel icon={MapPin} label={[site.name, site.address].filter(Boolean).join(', ')} />
      )}
      {call.siteNote !== '' && (
        <IconLabel icon={site ? StickyNote : MapPin} label={call.siteNote} />
      )}
      {call.dueAt && <IconLabel icon={CalendarClock} label={`Due ${formatDateTime(call.dueAt)}`} />}
      {call.customerReference !== '' && (
        <IconLabel icon={FileText} label={`Reference ${call.customerReference}`} />
      )}
      {contact && (
        <TextButton
          icon={Phone}
          label={`Call ${contact.name}, ${contact.phone}`}
          onPress={() => dialContact(contact)}
        />
      )}
    </Card>
  );
}
