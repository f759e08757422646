/** Keeps the digits and the plus sign, without the trunk prefix of a number like `+44 (0)20`. */
function toDialString(phoneText) {
  return phoneText.replace(/(\d)\s*\(0\)/, '$1').replace(/[^\d+]/g, '');
}

/** Returns a `{ label, icon, url }` for each way to reach the guest. */
export function listContactLinks({ guestPhone, guestEmail }) {
  const dialString = toDialString(guestPhone);
  const address = encodeURIComponent(guestEmail.trim()).replace('%40', '@');
  return [
    dialString && { label: 'Call', icon: 'call-outline', url: `tel:${dialString}` },
    dialString && { label: 'Message', icon: 'chatbubble-outline', url: `sms:${dialString}` },
    address && { label: 'Email', icon: 'mail-outline', url: `mailto:${address}` },
  ].filter(Boolean);
}
