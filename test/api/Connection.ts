import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { createNetworkError, getRequestName } from './adapter';

type Interceptor = (
  send: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

/** The network between a device and an API, with the faults that a test asks for. */
export class Connection {
  isReachable = true;
  /** The method and path of each request that was attempted. */
  readonly requestNames: string[] = [];
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(private readonly apiAdapter: AxiosAdapter) {}

  readonly adapter: AxiosAdapter = async config => {
    const requestName = getRequestName(config);
    this.requestNames.push(requestName);
    if (!this.isReachable) {
      throw createNetworkError(config);
    }
    const interceptor = this.interceptors.get(requestName);
    this.interceptors.delete(requestName);
    const send = () => this.apiAdapter(config);
    return interceptor ? interceptor(send, config) : send();
  };

  /** Hands the next request named `requestName`, such as `POST /sync/push`, to `interceptor`. */
  interceptNext(requestName: string, interceptor: Interceptor): void {
    this.interceptors.set(requestName, interceptor);
  }

  clearInterceptors(): void {
    this.interceptors.clear();
  }

  /** The API handles the next such request, but the connection drops before the response. */
  loseNextResponse(requestName: string): void {
    this.interceptNext(requestName, async (send, config) => {
      await Promise.allSettled([send()]);
      this.isReachable = false;
      throw createNetworkError(config);
    });
  }

  /** Runs `action` after the API has handled the next such request, before the response arrives. */
  delayNextResponse(requestName: string, action: () => Promise<unknown>): void {
    this.interceptNext(requestName, async send => {
      const response = send();
      await Promise.allSettled([response]);
      await action();
      return response;
    });
  }
}
