// The Admin SDK takes a stack trace at each request, and Jest would map a hundred frames of it.
Error.stackTraceLimit = 15;
