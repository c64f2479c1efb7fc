const MOST_REMEMBERED = 12;

/** Keeps the latest answers, since each keystroke asks again about the words before the last. */
export const remember = answer => {
    const answers = new Map();
    return question => {
        const known = answers.get(question) ?? answer(question);
        answers.delete(question);
        answers.set(question, known);
        if (answers.size > MOST_REMEMBERED) {
            answers.delete(answers.keys().next().value);
        }
        return known;
    };
};
