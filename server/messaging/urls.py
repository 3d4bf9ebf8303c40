from django.urls import path

from messaging import views

urlpatterns = [
    path("conversations", views.ConversationListView.as_view()),
    path("conversations/unread", views.UnreadMessagesView.as_view()),
    path("conversations/<uuid:conversation_id>", views.ConversationView.as_view()),
    path("conversations/<uuid:conversation_id>/messages", views.MessageListView.as_view()),
    path("conversations/<uuid:conversation_id>/read", views.MarkMessagesReadView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:user_id>", views.BlockView.as_view()),
]
