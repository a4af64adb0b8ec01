import {format} from 'node:util';

// Messages are collected, not thrown: the code under test could catch a throw.
// A test that expects a message replaces the method with jest.spyOn.
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

function assertNoConsoleMessages(): void {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
}

afterEach(assertNoConsoleMessages);
