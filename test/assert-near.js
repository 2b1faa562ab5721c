import assert from 'node:assert/strict';

export function assertBetween(actual, low, high) {
    assert.ok(
        actual >= low && actual <= high,
        `Expected ${actual} to be between ${low} and ${high}`,
    );
}

export function assertNear(actual, expected, share) {
    assertBetween(actual, expected * (1 - share), expected * (1 + share));
}
