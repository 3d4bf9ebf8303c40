// React's development build captures a stack trace for every element, and jest keeps 100 frames.
Error.stackTraceLimit = 10;

// React reads the clock for every component, and React Native's mock would record each call.
performance.now = Date.now;
