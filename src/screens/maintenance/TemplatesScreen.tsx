import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import {
  ActionBar,
  BackHeader,
  Button,
  EmptyState,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components/ui';
import { useTemplates } from '../../hooks';
import { formatCount } from '../../utils/formatCount';
import { useTemplateUsage } from './useTemplateUsage';

export function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  const templates = useTemplates();
  const countMachines = useTemplateUsage();

  function openTemplate(templateId: string): void {
    navigation.navigate('TemplateForm', { templateId });
  }

  return (
    <Screen>
      <BackHeader title="PM Templates" />
      <ScrollBody>
        {templates.length === 0 ? (
          <EmptyState
            icon={ListChecks}
            title="No templates yet"
            message="A template is the checklist for one type of service. Write one, then schedule it on a machine."
          />
        ) : (
          <RowGroup>
            {templates.map(({ id, name, items }) => (
              <ListRow
                key={id}
                label={name}
                description={`${formatCount(items.length, 'item')} · ${formatCount(countMachines(id), 'machine')}`}
                onPress={() => openTemplate(id)}
              />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      <ActionBar>
        <Button label="New template" icon={Plus} onPress={() => openTemplate(generateUuid())} />
      </ActionBar>
    </Screen>
  );
}
