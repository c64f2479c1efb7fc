/** Gives `inTurn(task)`, which runs tasks one at a time, in the order given. */
export const createTurns = () => {
    let last = Promise.resolve();
    return task => {
        const result = last.then(task);
        // A failure belongs to the task's caller, and doesn't stop the next task.
        last = result.catch(() => {});
        return result;
    };
};

/**
 * Gives a function that runs `task`, which must not reject, never twice at once.
 * Calls made during a run share one more run after it, since the first may have
 * missed what they were made for.
 */
export const oneRunAtATime = task => {
    let running = null;
    let following = null;
    const start = () => {
        following = null;
        running = Promise.resolve()
            .then(task)
            .finally(() => {
                running = null;
            });
        return running;
    };
    return () => {
        if (running) {
            following ??= running.then(start);
        }
        return following ?? start();
    };
};
