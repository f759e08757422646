import { useState } from 'react';

import Question from './Question.jsx';
import Button from '../../../components/Button.jsx';
import Notice from '../../../components/Notice.jsx';
import ScrollContent from '../../../components/ScrollContent.jsx';
import { useFormatter } from '../../../contexts/LocaleContext.jsx';
import { FILE_LANGUAGES, findFileLanguage } from '../encodings.js';

export default function EncodingStep({ hasFailed, onSubmit }) {
  const deviceLanguage = findFileLanguage(useFormatter().languageTag);
  const [language, setLanguage] = useState(deviceLanguage);
  const languages = [...new Set([deviceLanguage, ...FILE_LANGUAGES])];

  return (
    <ScrollContent footer={<Button label="Continue" onPress={() => onSubmit(language.encoding)} />}>
      {hasFailed ? (
        <Notice message="That language doesn’t fit this file. Try another, or save the file as .xlsx." />
      ) : (
        <Notice
          tone="info"
          message="This file doesn’t say how it stores letters such as é, ü or ş. Its language tells Stayline, so that names come out right."
        />
      )}
      <Question
        title="Which language is the file in?"
        options={languages.map((entry) => ({ value: entry, title: entry.label }))}
        value={language}
        onChange={setLanguage}
      />
    </ScrollContent>
  );
}
