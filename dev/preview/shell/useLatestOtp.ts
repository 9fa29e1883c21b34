import { usePolledList } from "./usePolledList";

const POLL_INTERVAL_MS = 1000;

interface SentOtp {
  phone: string;
  code: string;
  sentAt: string;
}

export function useLatestOtp(): SentOtp | undefined {
  return usePolledList<SentOtp>("/dev/otps", POLL_INTERVAL_MS)?.[0];
}
