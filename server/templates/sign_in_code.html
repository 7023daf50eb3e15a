<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Your Napling sign-in code</title>
  </head>
  <body style="font: 17px/1.5 system-ui, sans-serif; margin: 32px 24px">
    <p>Your Napling sign-in code is</p>
    <p style="font-size: 36px; font-weight: 700; letter-spacing: 6px; margin: 16px 0">{code}</p>
    <p>Enter it in the app within {lifetime_minutes} minutes. It works once.</p>
    <p>If you didn't ask for this code, you can ignore this email.</p>
  </body>
</html>
