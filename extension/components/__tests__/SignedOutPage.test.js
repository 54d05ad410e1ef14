import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { expect, it } from 'vitest';
import { SignedOutPage } from '../SignedOutPage.jsx';

it.each([
  ['app', 'Open the app to sign in'],
  ['dashboard', 'Connect to your team'],
])('with the sign-in method %s, has the heading "%s"', (signInMethod, expectedHeading) => {
  const markup = renderToStaticMarkup(createElement(SignedOutPage, { signInMethod }));

  expect(markup).toContain(`<h1>${expectedHeading}</h1>`);
});
