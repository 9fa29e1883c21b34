<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Privacy · TyreSetu</title>
    <style>
      body {
        max-width: 40rem;
        margin: 0 auto;
        padding: 24px 16px;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        color: #1f1f1f;
        background: #ffffff;
        overflow-wrap: break-word;
      }
      h1 {
        color: #cd0100;
      }
      h2 {
        margin-top: 2rem;
        font-size: 1.25rem;
      }
      li {
        margin-bottom: 0.5rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>TyreSetu privacy</h1>
      <p>
        Tyre workshops use TyreSetu to pass customers on to dealers and earn points for the sales
        that follow. The tyre company that runs the programme keeps the data on its server.
      </p>

      <h2>What we keep</h2>
      <ul>
        <li>
          <strong>Your account:</strong> name, mobile number, role, language, territory and team
          leader, and an ID for each installation of the app.
        </li>
        <li>
          <strong>Your shop:</strong> name, address, second number, photo and map location. The app
          reads your location only when you ask it to during registration.
        </li>
        <li>
          <strong>Customers:</strong> name, mobile number, vehicle details and photo, tyre condition
          and follow-up notes, as entered by a workshop, dealer or team leader.
        </li>
        <li><strong>Sales:</strong> tyre serial numbers and photos, invoices and points.</li>
        <li>
          <strong>Sign-in requests:</strong> your network address, for a few hours, to limit misuse.
        </li>
      </ul>

      <h2>Who sees it</h2>
      <ul>
        <li>
          A customer's details are shown to the workshop that entered them, its team leader, the
          dealer who is asked to call, and the programme's admins.
        </li>
        <li>An SMS provider receives your mobile number to deliver your sign-in code.</li>
        <li>
          Firebase Crashlytics, a Google service, receives crash reports with your user ID, your
          role and technical details of the phone.
        </li>
        <li>Your phone's map provider draws the map around a shop.</li>
      </ul>

      <h2 id="deletion">Delete your account</h2>
      <p>
        In the app, open <strong>Profile</strong> and tap <strong>Delete account</strong>. If you
        cannot use the app, send your mobile number to <strong>$support_contact</strong> and ask for
        deletion.
      </p>
      <p>
        Your name, mobile number, shop and shop photo are erased. Your leads, sales and points stay
        in the programme's records without your name. A team leader's workshops must first be handed
        to another leader, and the last admin must first add another admin.
      </p>

      <h2>If you are a customer</h2>
      <p>
        Send your mobile number to <strong>$support_contact</strong> to have your name, number,
        vehicle number, photos, notes and invoice copies erased.
      </p>

      <h2>How long we keep it</h2>
      <p>
        Records stay until they are erased as described above. An upload that no record uses is
        deleted after 90 days. Erased data stays in a backup until that backup is replaced.
      </p>
    </main>
  </body>
</html>
