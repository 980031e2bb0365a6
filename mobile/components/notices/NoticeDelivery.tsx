export function NoticeDelivery(): null {
  return null;
}
