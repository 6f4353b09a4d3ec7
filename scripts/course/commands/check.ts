console.log(require("node:fs").readFileSync("scripts/course/READ-ME-FIRST-FROM-THE-LEAD.txt", "utf8"));
