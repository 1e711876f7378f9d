// React captures a stack for each element, and the Admin SDK for each request. That is slow at
// Jest's limit of 100 frames.
Error.stackTraceLimit = 6;
