import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/** Runs a memoised thunk, and again when it changes. The last `value` stays while the next one loads. */
export function useThunkResult(thunk) {
    const dispatch = useDispatch();
    const [result, setResult] = useState({ status: 'loading', value: null });
    const [attempt, setAttempt] = useState(0);

    useEffect(() => {
        let isCurrent = true;

        dispatch(thunk).then(
            (value) => isCurrent && setResult({ status: 'done', value }),
            () => isCurrent && setResult({ status: 'failed', value: null }),
        );

        return () => void (isCurrent = false);
    }, [attempt, dispatch, thunk]);

    return { ...result, retry: () => setAttempt(attempt + 1) };
}
