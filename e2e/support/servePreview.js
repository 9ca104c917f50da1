// Serves the output of `npm run export:preview`, with index.html for every deep link.
const { join } = require("node:path");
const express = require("express");
const { APP_PORT } = require("./addresses");

const root = join(__dirname, "../../dev/dist");

express()
  .use(express.static(root))
  .use((request, response) => response.sendFile("index.html", { root }))
  .listen(APP_PORT, "127.0.0.1");
