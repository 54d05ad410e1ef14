/* global document, window */

// Safari runs this in the shared page, and hands the result to SharedPage.swift.
window.ExtensionPreprocessingJS = {
  run(parameters) {
    parameters.completionFunction({ url: document.URL, title: document.title });
  },
};
