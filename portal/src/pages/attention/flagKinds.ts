import type {FlagKind} from '@farestub/core/api/flags';
import {
  IconCashOff,
  IconClockExclamation,
  IconCoins,
  IconCopy,
  IconDeviceMobileQuestion,
  IconListNumbers,
  IconPencil,
  IconQrcodeOff,
  IconReceiptRefund,
  IconScale,
  IconTicketOff,
} from '@tabler/icons-react';
import type {TablerIcon} from '@tabler/icons-react';
import type {ToneName} from '../../theme/palette';

interface KindWords {
  title: string;
  /** What to do before settling it. */
  advice: string;
  icon: TablerIcon;
  /** Red where money may be missing or owed. */
  tone: ToneName;
}

export const FLAG_WORDS: Record<FlagKind, KindWords> = {
  refundDue: {
    title: 'Refund due',
    advice:
      "Return the money through your bank or wallet, and note the refund's reference here. Settling moves no money.",
    icon: IconReceiptRefund,
    tone: 'red',
  },
  ticketWithoutMoney: {
    title: 'Wallet ticket with no money',
    advice: "Look for the reference on your bank's statement.",
    icon: IconCashOff,
    tone: 'red',
  },
  moneyWithoutTicket: {
    title: 'Money with no ticket',
    advice:
      'This clears by itself if the phone sends the ticket. If none was issued, refund the passenger.',
    icon: IconCoins,
    tone: 'yellow',
  },
  serialGap: {
    title: 'Tickets missing',
    advice:
      "Compare the phone's daily report with the cash that was handed in.",
    icon: IconListNumbers,
    tone: 'red',
  },
  fareMismatch: {
    title: 'Wrong fare charged',
    advice: 'Look in the audit trail for fares that were edited on the phone.',
    icon: IconScale,
    tone: 'red',
  },
  bookingUsedTwice: {
    title: 'Booking used twice',
    advice:
      'Two rides were taken on one booking. Decide whether to charge for the second.',
    icon: IconCopy,
    tone: 'yellow',
  },
  bookingCancelled: {
    title: 'Cancelled booking used',
    advice:
      'A passenger rode on a booking that no longer stood. Check whether it was refunded.',
    icon: IconTicketOff,
    tone: 'yellow',
  },
  bookingUnknown: {
    title: 'Unknown booking used',
    advice:
      'A QR that you never issued passed the check. Rotate the signing key under Bookings, and remove the old one.',
    icon: IconQrcodeOff,
    tone: 'red',
  },
  deviceRelinked: {
    title: 'Phone linked again',
    advice:
      'Ask the conductor whether the phone was reset. If it was not, revoke it and set a new password for them.',
    icon: IconDeviceMobileQuestion,
    tone: 'yellow',
  },
  localEdit: {
    title: 'Edited on a phone',
    advice:
      'Your next change to the configuration replaces this edit. If it was right, make it in the portal too.',
    icon: IconPencil,
    tone: 'yellow',
  },
  clockSkew: {
    title: "Phone's clock is wrong",
    advice: 'Set the phone to take its date and time from the network.',
    icon: IconClockExclamation,
    tone: 'yellow',
  },
};
