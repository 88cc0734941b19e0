import { Router, type NextFunction, type Request, type Response } from 'express';

import { apiFaultSchema, FAULT_CONTROL_PATH, type ApiFault } from './fault-client';
import { Refusal } from './refusal';

function applyFault(fault: ApiFault, request: Request, response: Response, next: NextFunction): void {
  switch (fault.mode) {
    case 'none':
      next();
      break;
    case 'delay':
      setTimeout(next, fault.delayMs).unref();
      break;
    case 'refuse':
      next(new Refusal(fault.code));
      break;
    case 'dropRequest':
      request.socket.destroy();
      break;
    case 'dropResponse':
      response.end = () => response.destroy();
      next();
      break;
  }
}

function decrementRequestCount(fault: ApiFault): ApiFault {
  if (fault.requestCount === undefined) return fault;
  return fault.requestCount === 1 ? { mode: 'none' } : { ...fault, requestCount: fault.requestCount - 1 };
}

/** Serves the control endpoint, and applies the current fault to every other request. */
export function createFaultRouter(): Router {
  let currentFault: ApiFault = { mode: 'none' };
  const router = Router();

  router.get(FAULT_CONTROL_PATH, (_request, response) => {
    response.json(currentFault);
  });

  router.put(FAULT_CONTROL_PATH, (request, response) => {
    currentFault = apiFaultSchema.parse(request.body);
    response.status(204).end();
  });

  router.use((request, response, next) => {
    const fault = currentFault;
    if (!request.path.endsWith(fault.pathSuffix ?? '')) {
      next();
      return;
    }
    currentFault = decrementRequestCount(fault);
    applyFault(fault, request, response, next);
  });

  return router;
}
