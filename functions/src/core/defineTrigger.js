/**
 * Defines a function that is not a callable.
 *
 * @param trigger a firebase-functions builder: onRequest, onSchedule, onDocumentWritten, ...
 * @param options the builder's options, such as `document` or `schedule`
 * @param handle `(services, ...triggerArguments) => Promise`
 */
export function defineTrigger({ trigger, options, handle }) {
  return {
    run: handle,
    build: (getServices, sharedOptions) =>
      trigger({ ...sharedOptions, ...options }, (...args) => handle(getServices(), ...args)),
  };
}
