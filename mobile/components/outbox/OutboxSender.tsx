import { useOutboxSending } from '@/hooks/useOutboxSending';

export function OutboxSender(): null {
  useOutboxSending();
  return null;
}
