const SENTENCES = {
  required: { zh: () => '请填写这一项。', en: () => 'Fill this in.' },
  choose: { zh: () => '请从选项中选择。', en: () => 'Choose one of the options.' },
  number: { zh: () => '请输入数字。', en: () => 'Enter a number.' },
  wholeNumber: { zh: () => '请输入整数。', en: () => 'Enter a whole number.' },
  atLeast: { zh: (n) => `不能小于 ${n}。`, en: (n) => `Enter ${n} or more.` },
  atMost: { zh: (n) => `不能大于 ${n}。`, en: (n) => `Enter ${n} or less.` },
  tooFew: { zh: (n) => `请至少选择 ${n} 项。`, en: (n) => `Choose at least ${n}.` },
  tooMany: { zh: (n) => `最多 ${n} 项。`, en: (n) => `At most ${n} are allowed.` },
  tooLong: { zh: (n) => `最多 ${n} 个字。`, en: (n) => `Use at most ${n} characters.` },
  invalid: { zh: () => '这一项的格式不正确。', en: () => 'This is not in the right form.' },
};

function classify(issue) {
  const isList = issue.origin === 'array';
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) return ['required'];
      return [{ number: 'number', int: 'wholeNumber' }[issue.expected] ?? 'invalid'];
    case 'invalid_value':
      return ['choose'];
    case 'too_small':
      if (issue.origin === 'string') return ['required'];
      return [isList ? 'tooFew' : 'atLeast', issue.minimum];
    case 'too_big':
      if (issue.origin === 'string') return ['tooLong', issue.maximum];
      return [isList ? 'tooMany' : 'atMost', issue.maximum];
    default:
      return ['invalid'];
  }
}

/**
 * A zod issue as a sentence for the person filling in the form. Use it as zod's `error` option.
 * A rule of our own carries its sentences: `.refine(check, problem({ zh, en }))`.
 */
export function describeIssue(issue, language) {
  if (issue.params?.[language]) return issue.params[language];
  const [kind, bound] = classify(issue);
  return SENTENCES[kind][language](bound?.toLocaleString('en-US'));
}

export const problem = (sentences, field) => ({
  params: sentences,
  ...(field && { path: [field] }),
});
