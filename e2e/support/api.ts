import { randomInt } from "node:crypto";

import { API_URL } from "./environment";

export class ApiClient {
  constructor(
    private readonly token: string | null = null,
    private readonly baseUrl = API_URL,
  ) {}

  get(path: string) {
    return this.sendRequest("GET", path);
  }

  post(path: string, body?: object) {
    return this.sendRequest("POST", path, body);
  }

  patch(path: string, body: object) {
    return this.sendRequest("PATCH", path, body);
  }

  /** Resolves with the JSON body, and rejects on a status other than 2xx. */
  private async sendRequest(method: string, path: string, body?: object) {
    const isForm = body instanceof FormData;
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(!isForm && { "Content-Type": "application/json" }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }
}

export function generateDigits(digitCount: number) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, "0");
}

/** Returns an unused mobile number in E.164 format. */
export function generatePhone() {
  return `+917${generateDigits(9)}`;
}

export function generateSerial() {
  return `K7A${generateDigits(9)}`;
}

/** Returns the latest passcode that the dev server sent to `phone`. */
export async function fetchOtp(phone: string, apiUrl = API_URL): Promise<string> {
  const path = `/dev/otps?phone=${encodeURIComponent(phone)}`;
  return (await new ApiClient(null, apiUrl).get(path)).items[0].code;
}
