import {setImmediate} from 'node:timers/promises';
import pull from 'lodash/pull.js';
import type {LoggedRequest} from '../../support/test-network.ts';
import {createErrorResponse} from '../support/network-faults.ts';
import type {TestDevice} from '../support/test-device.ts';
import type {SeededRandom} from './seeded-random.ts';

/** Called when a device sends a request. The returned function sees each response that the server gives to it. */
type RequestObserver = (device: TestDevice, request: LoggedRequest) => (response: Response) => Promise<void>;

interface Exchange extends PromiseWithResolvers<Response> {
  deliverRequest(): Promise<Response>;
  heldResponse?: Response;
}

const EVENT_WEIGHTS = {
  complete: 76,
  holdResponse: 10,
  loseResponse: 5,
  loseRequest: 2,
  delayRequest: 3,
  repeatRequest: 3,
  answerError: 1,
};

/** Holds every request of `devices` until a step delivers it, so that the seed alone decides the order of events. */
export function createNetworkScheduler(
  devices: TestDevice[],
  {
    random,
    observeRequest,
    countEvent,
  }: {random: SeededRandom; observeRequest: RequestObserver; countEvent(name: string): void},
) {
  const exchanges: Exchange[] = [];
  /** Requests that will still reach the server although no client waits for them. */
  const lateExchanges: Exchange[] = [];

  for (const device of devices) {
    device.network.setInterceptor((request, forwardRequest) => {
      const observeResponse = observeRequest(device, request);
      async function deliverRequest() {
        const streamedResponse = await forwardRequest();
        const body = await streamedResponse.bytes();
        const response = new Response(body.length > 0 ? body : null, streamedResponse);
        countEvent(`status${response.status}`);
        await observeResponse(response.clone());
        return response;
      }
      exchanges.push({...Promise.withResolvers<Response>(), deliverRequest});
      return exchanges.at(-1).promise;
    });
  }

  async function getResponse(exchange: Exchange) {
    return exchange.heldResponse ?? exchange.deliverRequest();
  }

  const events: Record<keyof typeof EVENT_WEIGHTS, (exchange: Exchange) => Promise<void> | void> = {
    complete: async (exchange) => exchange.resolve(await getResponse(exchange)),
    async holdResponse(exchange) {
      exchanges.push({...exchange, heldResponse: await getResponse(exchange)});
    },
    async loseResponse(exchange) {
      await getResponse(exchange);
      exchange.reject(new Error('connection reset'));
    },
    loseRequest: (exchange) => exchange.reject(new Error('connection refused')),
    delayRequest(exchange) {
      lateExchanges.push(exchange);
      exchange.reject(new Error('connection timed out'));
    },
    async repeatRequest(exchange) {
      lateExchanges.push(exchange);
      await events.complete(exchange);
    },
    answerError: (exchange) => exchange.resolve(createErrorResponse('service_unavailable')),
  };

  function takeRandomExchange(candidates: Exchange[]) {
    const exchange = random.pickItem(candidates);
    pull(candidates, exchange);
    return exchange;
  }

  /** The devices' storage is synchronous, so one turn of the event loop runs each of them to its next request. */
  const waitForDevices = () => setImmediate();

  return {
    async runRandomStep() {
      await waitForDevices();
      if (lateExchanges.length > 0 && random.drawChance(8)) {
        await takeRandomExchange(lateExchanges).deliverRequest();
      } else if (exchanges.length > 0) {
        const eventName = random.pickWeighted(EVENT_WEIGHTS);
        countEvent(eventName);
        await events[eventName](takeRandomExchange(exchanges));
      }
      await waitForDevices();
    },
    /** Connects every device and completes requests, without faults, until none is left. */
    async syncAllDevices() {
      devices.forEach((device) => device.network.setOnline(true));
      await waitForDevices();
      while (exchanges.length > 0) {
        await events.complete(takeRandomExchange(exchanges));
        await waitForDevices();
      }
    },
  };
}
