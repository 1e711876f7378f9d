<!doctype html>
<!-- The end-to-end tests set and clear the preview's storage from this page. -->
<title>Dekat</title>
<link rel="icon" href="data:," />
