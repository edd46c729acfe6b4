import { createHash, randomUUID } from "node:crypto";
import {
  type CorporationCalendar,
  type DeviceInput,
  getTorontoDate,
  type LoginInput,
  type ObligationUpdate,
  type PushNotification,
  shiftDate,
  SYNC_CALENDAR_COUNT,
  type SyncResponse,
} from "@jalon/contract";
import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios";
import { ANNUAL_RETURN, createCalendar, createUser, omitDetails } from "./sample-data";

interface Reply {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

function createErrorReply(status: number, code: string): Reply {
  return { status, body: { code, message: code } };
}

/** One account's API, served through an axios adapter. It stores calendars and derives no dates. */
export class InMemoryApi {
  readonly user = createUser("owner@example.test");
  readonly password = randomUUID();
  readonly tokens = new Set<string>();
  /** Each handled request, as "GET /sync 200". */
  readonly requestLog: string[] = [];
  calendars: CorporationCalendar[] = [];
  readonly devices: DeviceInput[] = [];
  pushQueue: PushNotification[] = [];
  syncCalendarCount = SYNC_CALENDAR_COUNT;
  isReachable = true;
  /** When set, every request gets this status with a non-JSON body, as from a reverse proxy. */
  failureStatus: number | null = null;
  private readonly responseGates = new Map<string, Promise<void>>();

  addCorporation(legalName: string, dueDates: string[]) {
    const calendar = createCalendar(this.user, legalName, dueDates);
    this.calendars.push(calendar);
    return calendar;
  }

  createSession() {
    const token = randomUUID();
    this.tokens.add(token);
    return { token, user: { ...this.user } };
  }

  /** The next request to `route` is handled at once, but its response waits for the returned function. */
  delayNextResponse(route: string) {
    let releaseResponse = () => {};
    this.responseGates.set(route, new Promise((resolve) => (releaseResponse = resolve)));
    return releaseResponse;
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const route = `${config.method?.toUpperCase()} ${config.url}`;
    const { status, body, headers = {} } = this.handleRequest(route, config);
    const response = { status, statusText: "", headers, config, data: JSON.stringify(body) };
    this.requestLog.push(`${route} ${status}`);

    const gate = this.responseGates.get(route);
    this.responseGates.delete(route);
    await gate;
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  };

  private handleRequest(route: string, { data, headers, params }: InternalAxiosRequestConfig): Reply {
    if (this.failureStatus !== null) return { status: this.failureStatus };
    const body = data && JSON.parse(data);
    if (route === "GET /health") return { status: 200 };
    if (route === "POST /auth/login") return this.logIn(body);

    const token = String(headers.Authorization).replace("Bearer ", "");
    if (!this.tokens.has(token)) return createErrorReply(401, "unauthorized");

    const id = /[0-9a-f-]{36}/.exec(route)?.[0] ?? ":id";
    switch (route.replace(id, ":id")) {
      case "POST /auth/logout":
        this.tokens.delete(token);
        return { status: 204 };
      case "PATCH /me":
        return { status: 200, body: { user: Object.assign(this.user, body) } };
      case "POST /devices":
        this.devices.push(body);
        return { status: 200, body: {} };
      case "GET /push-queue":
        return { status: 200, body: { notifications: this.pushQueue } };
      case "GET /sync":
        return this.getSnapshot(headers["If-None-Match"]);
      case "GET /upcoming":
        return { status: 200, body: { obligations: this.listUpcoming(params.days) } };
      case "GET /corporations/:id":
        return this.getCalendar(id);
      case "DELETE /corporations/:id":
        return this.deleteCorporation(id);
      case "GET /obligations/:id":
      case "PUT /obligations/:id":
        return this.handleObligation(id, body);
      default:
        return createErrorReply(404, "not_found");
    }
  }

  private logIn({ email, password }: LoginInput): Reply {
    const isValid = email === this.user.email && password === this.password;
    return isValid ? { status: 200, body: this.createSession() } : createErrorReply(401, "unauthorized");
  }

  private listUpcoming(dayCount: number) {
    const lastDate = shiftDate(getTorontoDate(new Date()), dayCount);
    return this.calendars
      .flatMap(({ obligations }) => obligations)
      .filter(({ status, dueDate }) => status !== "done" && dueDate <= lastDate)
      .map(omitDetails);
  }

  private getSnapshot(knownEtag: unknown): Reply {
    const body: SyncResponse = {
      today: getTorontoDate(new Date()),
      user: this.user,
      corporations: this.calendars.map(({ corporation }) => corporation),
      upcoming: this.listUpcoming(30),
      rules: [ANNUAL_RETURN],
      exclusions: [],
      calendars: this.calendars.slice(0, this.syncCalendarCount),
    };
    const etag = `"${createHash("sha256").update(JSON.stringify(body)).digest("hex")}"`;
    return etag === knownEtag ? { status: 304 } : { status: 200, body, headers: { etag } };
  }

  private getCalendar(id: string): Reply {
    const calendar = this.calendars.find(({ corporation }) => corporation.id === id);
    return calendar ? { status: 200, body: calendar } : createErrorReply(404, "not_found");
  }

  private deleteCorporation(id: string): Reply {
    const reply = this.getCalendar(id);
    this.calendars = this.calendars.filter(({ corporation }) => corporation.id !== id);
    return reply;
  }

  private handleObligation(id: string, update?: ObligationUpdate): Reply {
    const calendar = this.calendars.find(({ obligations }) => obligations.some((row) => row.id === id));
    const obligation = calendar?.obligations.find((row) => row.id === id);
    if (!calendar || !obligation) return createErrorReply(404, "not_found");
    if (update) {
      obligation.status = update.done ? "done" : "open";
      obligation.filedDate = update.filedDate ?? null;
      const nextRow = calendar.obligations.find(({ status }) => status !== "done");
      calendar.corporation.nextObligation = nextRow ? omitDetails(nextRow) : null;
    }
    return { status: 200, body: { obligation, rule: ANNUAL_RETURN, reminders: [] } };
  }
}
