flows:
  - '*.yaml'
