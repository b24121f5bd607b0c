export interface Sms {
  /** The same on every attempt, so that a gateway can discard a duplicate. */
  id: string;
  /** E.164. */
  to: string;
  body: string;
}

export interface SmsSender {
  /** Resolves once the gateway has accepted `sms`. */
  send(sms: Sms): Promise<void>;
}

interface SmsGatewayOptions {
  url: string;
  token?: string;
  timeoutMs?: number;
}

export function createGatewaySmsSender({ url, token, timeoutMs = 30_000 }: SmsGatewayOptions): SmsSender {
  return {
    async send({ id, to, body }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          'Idempotency-Key': id,
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, body }),
        // A followed redirect becomes a GET, whose 200 would be mistaken for delivery.
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway returned status ${response.status}`);
    },
  };
}
