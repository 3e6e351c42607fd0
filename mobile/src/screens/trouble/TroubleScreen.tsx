import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function TroubleScreen({ title, message, actionLabel, onAction }: Props) {
  return (
    <Page centered>
      <Card role="alert">
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button label={actionLabel} onPress={onAction} />
        </EmptyState>
      </Card>
    </Page>
  );
}
